export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
  support: 'Nunito-Regular',
  supportSemiBold: 'Nunito-SemiBold',
};

const face = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  // Android's padding sets Poppins off centre.
  includeFontPadding: false,
});

/** How far text that is pinned to the screen grows, so that it leaves room for the rest. */
export const PINNED_GROWTH = 1.4;

export const TYPE = {
  display: face(FONTS.semiBold, 44, 56),
  figure: face(FONTS.semiBold, 25, 34),
  headline: face(FONTS.semiBold, 22, 30),
  code: face(FONTS.bold, 22, 30),
  title: face(FONTS.semiBold, 18, 26),
  section: face(FONTS.semiBold, 16, 24),
  strong: face(FONTS.semiBold, 14, 21),
  value: face(FONTS.medium, 14, 21),
  input: face(FONTS.regular, 14, 21),
  label: face(FONTS.medium, 13, 19),
  chip: face(FONTS.medium, 12, 18),
  small: face(FONTS.regular, 12, 18),
  body: face(FONTS.support, 16, 22),
  note: face(FONTS.supportSemiBold, 14, 20),
  caption: face(FONTS.support, 13, 18),
};
