const FILES_PER_LINE = 500;

/** Shows how far a build is: on one line in a terminal, else a line now and then. */
export function createProgress() {
  let lines = 0;
  return (done, total) => {
    const text = `  ${done} of ${total} files`;
    if (process.stdout.isTTY) {
      process.stdout.clearLine(0);
      process.stdout.write(done < total ? `${text}\r` : '');
    } else if (done >= (lines + 1) * FILES_PER_LINE) {
      lines = Math.floor(done / FILES_PER_LINE);
      console.log(text);
    }
  };
}
