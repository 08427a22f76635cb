/** No phone is this wide, even on its side. Every tablet on its side is. */
export const WIDE_FROM = 1000;

/** From here on, the side navigation has room for its labels beside their icons. */
export const ROOMY_FROM = 1280;

/** How much of the room beside the navigation a detail takes, within limits. */
export const DETAIL = {share: 0.42, min: 420, max: 600};

export const WIDTHS = {
  rail: 92,
  sideBar: 224,
  aside: 340,
  dialog: 520,
  // Forms, text and lists of cards grow no wider than this.
  readable: 720,
  narrow: 480,
};

/** The least height of a screen's header. */
export const HEADER_HEIGHTS = {phone: 56, wide: 72};
