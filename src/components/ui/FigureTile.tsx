import { Panel } from "./Panel";
import { Text, TIGHT_TEXT_SCALE } from "./Text";

interface FigureTileProps {
  caption: string;
  figure: string;
  detail?: string;
}

/** A small figure over its caption. Tiles share a row equally. */
export function FigureTile({ caption, figure, detail }: FigureTileProps) {
  const centred = { className: "text-center", maxFontSizeMultiplier: TIGHT_TEXT_SCALE };
  return (
    <Panel role="group" aria-label={caption} className="flex-1 justify-center px-1 py-2">
      <Text variant="strong" {...centred}>
        {figure}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" {...centred}>
          {detail}
        </Text>
      )}
      <Text variant="caption" tone="quiet" {...centred}>
        {caption}
      </Text>
    </Panel>
  );
}
