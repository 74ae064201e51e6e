import { LIMITS } from "@ips/shared/limits";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "../Button";
import { FilePicker } from "../files/FilePicker";
import { Photo, thumbnail } from "../files/Picture";
import { Labelled } from "../form/Labelled";
import { Column, Row } from "../Layout";

export function PhotosInput({
  uris,
  onChange,
}: {
  uris: string[];
  onChange: (uris: string[]) => void;
}): ReactElement {
  const [tooMany, setTooMany] = useState(false);
  const room = LIMITS.quotePhotos - uris.length;
  const change = (wanted: string[]): void => {
    const distinct = [...new Set(wanted)];
    // A browser's picker takes no limit.
    setTooMany(distinct.length > LIMITS.quotePhotos);
    onChange(distinct.slice(0, LIMITS.quotePhotos));
  };
  return (
    <Labelled
      label="Photos (optional)"
      hint={`Up to ${LIMITS.quotePhotos} photos.`}
      error={tooMany ? `Only the first ${LIMITS.quotePhotos} photos were added.` : undefined}
    >
      <Row wrap>
        {uris.map((uri, place) => (
          <Column key={uri} gap="none">
            <View style={thumbnail}>
              <Photo uri={uri} label={`Photo ${place + 1}`} />
            </View>
            <Button
              label="Remove"
              aria-label={`Remove photo ${place + 1}`}
              variant="quiet"
              compact
              onPress={() => change(uris.filter((other) => other !== uri))}
            />
          </Column>
        ))}
      </Row>
      {room > 0 && (
        <FilePicker
          sources={["camera", "gallery"]}
          most={room}
          onPicked={(picked) => change([...uris, ...picked])}
        />
      )}
    </Labelled>
  );
}
