import { RISK_MODELS } from '../../data/riskModels.js';
import { wetHoursNeeded } from './wetHoursNeeded.js';

test.each([
  ['botrytis', [15.1, 12.5, 14.3]],
  ['pearScab', [12.5, 10.2, 10.5]],
  ['brownRot', [11.9, 10, 11.4]],
  ['alternariaBrownSpot', [16, 9.7, 8]],
  ['citrusBlackSpot', [31.2, 14.7, 12]],
  ['coffeeRust', [24, 12.3, 14.1]],
  ['blackRot', [9.6, 7.4, 6.6]],
])('%s needs %j wet hours at 15, 20 and 25 °C', (id, expected) => {
  const { wetness } = RISK_MODELS.find((model) => model.id === id);
  const needed = [15, 20, 25].map((tempC) => Number(wetHoursNeeded(wetness, tempC).toFixed(1)));
  expect(needed).toEqual(expected);
});
