import { formatCountdown } from "@/core/format/formatTime";
import { SECOND_MS } from "@/core/time/clock";
import type { Box, Environment, Size } from "./box";
import { flattenNodes, type LayoutNode } from "./layoutNode";
import { measureText } from "./measureText";

export const LINE_HEIGHT_EM = 1.193;

const ASCENT_EM = 0.952;
const TOLERANCE = 0.01;

function getOwnText({ props }: LayoutNode, nowMs: number): string {
  if (!props.timerInterval) return props.text ?? "";
  const { lower, upper } = props.timerInterval;
  return formatCountdown(Math.floor((Math.min(nowMs, upper) - lower) / SECOND_MS));
}

/** Breaks `text` at spaces into at most `maxLineCount` lines; the last one takes the remainder. */
function wrapText(
  text: string,
  maxLineCount: number,
  isFitting: (line: string) => boolean,
): string[] {
  const lines: string[] = [];
  let line = "";
  for (const word of text.split(" ")) {
    const extendedLine = line ? `${line} ${word}` : word;
    if (line && !isFitting(extendedLine) && lines.length + 1 < maxLineCount) {
      lines.push(line);
      line = word;
    } else {
      line = extendedLine;
    }
  }
  return [...lines, line];
}

function truncateLine(line: string, isFitting: (line: string) => boolean): string {
  if (isFitting(line)) return line;
  let truncated = "";
  let prefix = "";
  for (const character of line) {
    prefix += character;
    const candidate = `${prefix.trimEnd()}…`;
    if (!isFitting(candidate)) break;
    truncated = candidate;
  }
  return truncated;
}

/** Fits text to `proposal` by scaling it, then wrapping it, and finally truncating it. */
export function layOutText(node: LayoutNode, proposal: Size, environment: Environment): Box {
  const { fontWeight, lineLimit, minimumScaleFactor, nowMs } = environment;
  const parts = flattenNodes(node);
  const text = parts.map((part) => getOwnText(part, nowMs)).join("");
  const fittingScale = Math.min(
    1,
    (proposal.width * lineLimit) / measureText(text, environment.fontSize, fontWeight),
    proposal.height / (environment.fontSize * LINE_HEIGHT_EM),
  );
  const fontSize = environment.fontSize * Math.max(minimumScaleFactor, fittingScale || 0);
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const getWidth = (line: string): number => measureText(line, fontSize, fontWeight);
  const isFitting = (line: string): boolean => getWidth(line) <= proposal.width + TOLERANCE;
  const maxLineCount = Math.min(lineLimit, Math.floor(proposal.height / lineHeight + TOLERANCE));
  const wrappedLines = wrapText(text, maxLineCount, isFitting);
  const lines = wrappedLines.map((line) => truncateLine(line, isFitting));
  // In a widget, timer text takes all the width that it is offered.
  const hasTimer = parts.some((part) => part.props.timerInterval);
  return {
    width: hasTimer ? proposal.width : Math.max(...lines.map(getWidth)),
    height: lines.length * lineHeight,
    baseline: fontSize * ASCENT_EM,
    content: {
      kind: "text",
      text: lines.join("\n"),
      isTruncated: !wrappedLines.every(isFitting),
      environment: { ...environment, fontSize },
    },
  };
}
