import { Camera } from 'expo-camera';
import Viewfinder from './Viewfinder';

export const camera = {
  hasAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
