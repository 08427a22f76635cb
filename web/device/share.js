const exported = [];

/** The share sheet becomes a download. */
export const share = {
  async file({name, type, content}) {
    const href = URL.createObjectURL(new Blob([content], {type}));
    exported.push(href);
    Object.assign(document.createElement('a'), {href, download: name}).click();
    return true;
  },
  async clear() {
    exported.splice(0).forEach(href => URL.revokeObjectURL(href));
  },
};
