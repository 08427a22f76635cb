/** Fills for chips and icon discs. They carry `onTone` in both themes. */
export const TONES = {
  blue: '#579DFF',
  orange: '#FEA362',
  green: '#4BCE97',
  yellow: '#F5CD47',
  violet: '#9F8FEF',
  coral: '#F87168',
  slate: '#8A97A9',
};

/** The chart's colour for each pay code of worked time, in both themes. */
export const CODE_COLORS = {
  regular: '#2EA875',
  overtime: '#9786EE',
  double: '#D1479B',
};

const BOTH = {
  brand: '#006EC2',
  danger: '#D50A0A',
  onBrand: '#FFFFFF',
  onTone: '#2E2929',
  siteArea: '#579DFF2E',
  white: '#FFFFFF',
  clear: 'transparent',
};

export const LIGHT = {
  colors: {
    ...BOTH,
    brandText: '#006EC2',
    stop: '#14304F',
    page: '#F1F2F3',
    plain: '#FFFFFF',
    card: '#FFFFFF',
    inset: '#F1F2F3',
    text: '#2E2929',
    secondary: '#5E5E5E',
    placeholder: '#6C6E79',
    divider: '#E3E3ED',
    border: '#8888B3',
    error: '#D50A0A',
    focusWash: '#F3F9FE',
    hover: '#0D1B2A0D',
    scrim: '#040B1180',
    shadow: '#0D1B2A12',
  },
  washes: {
    blue: '#E6F1FC',
    orange: '#FFEFE2',
    green: '#E2F7EE',
    yellow: '#FDF5D8',
    violet: '#EFECFD',
    coral: '#FEECEB',
    slate: '#E7EAEE',
  },
};

export const DARK = {
  colors: {
    ...BOTH,
    brandText: '#0084E8',
    stop: '#34557D',
    page: '#040B11',
    plain: '#040B11',
    card: '#0D1B2A',
    inset: '#16273A',
    text: '#EBEBF0',
    secondary: '#A4A4AD',
    placeholder: '#8B8D97',
    divider: '#35383F',
    border: '#606672',
    error: '#F87168',
    focusWash: '#071A2C',
    hover: '#FFFFFF0F',
    scrim: '#000000B3',
    shadow: '#00000040',
  },
  washes: {
    blue: '#102A47',
    orange: '#38281D',
    green: '#10322C',
    yellow: '#332F19',
    violet: '#25264A',
    coral: '#381E24',
    slate: '#1D2A39',
  },
};
