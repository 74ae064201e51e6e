import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useState } from "react";
import { type FileSource, pickFiles } from "../../files/pick-files";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Column } from "../Layout";

const buttons = {
  camera: { label: "Take a photo", icon: Camera },
  gallery: { label: "Choose from gallery", icon: Images },
  pdf: { label: "Choose a PDF", icon: FileText },
};

export interface FileSourcesProps {
  sources: FileSource[];
  most: number;
  disabled?: boolean;
  onPicked: (uris: string[]) => void;
}

export default function FileSources({ sources, most, disabled, onPicked }: FileSourcesProps): ReactElement {
  const [picking, setPicking] = useState<FileSource>();
  const [denied, setDenied] = useState(false);
  const [failed, setFailed] = useState(false);
  const pick = async (source: FileSource): Promise<void> => {
    setPicking(source);
    const picked = await pickFiles(source, most).catch(() => null);
    setPicking(undefined);
    setFailed(!picked);
    if (picked === "camera denied") setDenied(true);
    else if (picked?.length) onPicked(picked);
  };
  return (
    <Column gap="sm">
      {denied && (
        <Callout message="The camera is turned off for this app. Choose from your gallery instead." />
      )}
      {failed && <Callout kind="error" message="That could not be opened. Try another photo or file." />}
      {sources
        .filter((source) => !(denied && source === "camera"))
        .map((source) => (
          <Button
            key={source}
            {...buttons[source]}
            variant="secondary"
            busy={picking === source}
            disabled={disabled}
            onPress={() => pick(source)}
          />
        ))}
    </Column>
  );
}
