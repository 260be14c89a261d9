// Preloaded into a relay process, so that it follows the clock of the test that started it.
const getRealNowMs = Date.now;
let offsetMs = Number(process.env.CLOCK_OFFSET_MS);

Date.now = () => getRealNowMs() + offsetMs;

process.on("message", (newOffsetMs) => {
  offsetMs = newOffsetMs;
});
process.on("disconnect", () => process.exit(1));
