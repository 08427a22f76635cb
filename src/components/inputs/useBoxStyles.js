import makeStyles from '@hooks/makeStyles';

/** The box that typed and picked values share. */
export default makeStyles(({colors, space, radius}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: space.touch + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.brandText, backgroundColor: colors.focusWash},
  invalid: {borderColor: colors.error},
  disabled: {borderColor: colors.divider, backgroundColor: colors.inset},
}));
