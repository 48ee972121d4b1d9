import { doseRamp, vigourRamp } from '../../constants/colors';

const RAMPS = { variability: vigourRamp, prescription: doseRamp };

export const zoneColor = (map, zoneIndex) => RAMPS[map.kind][zoneIndex];
