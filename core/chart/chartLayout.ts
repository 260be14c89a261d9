export const CHART_HEIGHT = 268;
export const READOUT_HEIGHT = 36;
export const READOUT_FONT_SIZE = 12;
export const READOUT_MAX_FONT_SCALE = 1.6;
export const TAG_PADDING = 5;

const FONT_SIZE = 11;
const MAX_FONT_SCALE = 1.3;
const AXIS_GAP = 4;
const VOLUME_HEIGHT = 36;
/** The advance of Inter's tabular digits and of its separators, in ems. */
const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.3;
/** Fits the initial before a price, and a margin. */
const READOUT_LABEL_WIDTH_EM = 1.2;
/** Fits "May 28" with a margin. */
const TIME_LABEL_WIDTH_EM = 4.4;

/** In points. The plot is at the top left, the price axis on its right and the time axis below. */
export interface ChartLayout {
  plotWidth: number;
  plotHeight: number;
  /** The vertical positions of the highest and the lowest visible price. */
  priceTop: number;
  priceBottom: number;
  volumeHeight: number;
  axisWidth: number;
  fontSize: number;
  labelHeight: number;
  timeLabelWidth: number;
  /** Whether open, high, low and close are too wide for one row. */
  isReadoutWrapped: boolean;
  pixelRatio: number;
}

interface LayoutInputs {
  width: number;
  /** The last price with a zero for each digit, such as 00,000.00. */
  pricePattern: string;
  hasVolume: boolean;
  fontScale: number;
  pixelRatio: number;
}

function getPatternWidthEm(pattern: string): number {
  return [...pattern].reduce(
    (widthEm, character) => widthEm + (character === "0" ? DIGIT_WIDTH_EM : SEPARATOR_WIDTH_EM),
    0,
  );
}

export function buildChartLayout(inputs: LayoutInputs): ChartLayout {
  const fontSize = FONT_SIZE * Math.min(Math.max(inputs.fontScale, 1), MAX_FONT_SCALE);
  const labelHeight = Math.round(fontSize) + 7;
  const priceWidthEm = getPatternWidthEm(inputs.pricePattern);
  const readoutFontSize = READOUT_FONT_SIZE * Math.min(inputs.fontScale, READOUT_MAX_FONT_SCALE);
  const axisWidth = Math.ceil(priceWidthEm * fontSize) + 2 * TAG_PADDING;
  const plotHeight = CHART_HEIGHT - labelHeight - AXIS_GAP;
  const volumeHeight = inputs.hasVolume ? VOLUME_HEIGHT : 0;
  return {
    plotWidth: Math.floor(inputs.width) - axisWidth - AXIS_GAP,
    plotHeight,
    priceTop: labelHeight / 2 + 2,
    priceBottom: plotHeight - volumeHeight - labelHeight / 2,
    volumeHeight,
    axisWidth,
    fontSize,
    labelHeight,
    timeLabelWidth: TIME_LABEL_WIDTH_EM * fontSize,
    isReadoutWrapped: 4 * (priceWidthEm + READOUT_LABEL_WIDTH_EM) * readoutFontSize > inputs.width,
    pixelRatio: inputs.pixelRatio,
  };
}
