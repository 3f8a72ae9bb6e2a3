import { darkColors, lightColors } from '@perron/mobile/src/theme/colors';

export const LIGHT_PALETTE = {
  ...lightColors,
  mapGreen: '#DCEBD3',
  mapTown: '#E9EAE4',
  mapStreet: '#FFFFFF',
  mapWaterText: '#0369A1',
};

export const DARK_PALETTE = {
  ...darkColors,
  mapGreen: '#1A3123',
  mapTown: '#212B28',
  mapStreet: '#33403B',
  mapWaterText: '#7DB8E8',
};
