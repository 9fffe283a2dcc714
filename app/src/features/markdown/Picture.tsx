import { useQuery } from "@tanstack/react-query";
import { attachmentNameOf, getAttachment, imageTypeOf } from "@wiki/contract/attachments";
import { fromByteArray } from "base64-js";
import ImageIcon from "lucide-react-native/icons/image";
import { type ReactNode, use, useEffect, useState } from "react";
import { Image } from "react-native";
import { api } from "../../data/api.ts";
import { Card } from "../../ui/Card.tsx";
import { Row } from "../../ui/Row.tsx";
import { radius, space } from "../../ui/theme.ts";
import { ReadingContext } from "./reading.ts";

/** A remote image waits for a tap, because loading it tells its host what is being read. */
export function Picture({ source, alt }: { source: string; alt: string }): ReactNode {
  const { documentId } = use(ReadingContext);
  const [allowed, setAllowed] = useState<string>();
  const host = /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\]+)/i.exec(source)?.[1];
  if (source.startsWith("data:image/") || allowed === source) return <Shown uri={source} alt={alt} />;
  if (host)
    return <Placeholder alt={alt} detail={`Tap to load from ${host}`} onPress={() => setAllowed(source)} />;
  return documentId ? (
    <Attached id={documentId} name={attachmentNameOf(source)} alt={alt} />
  ) : (
    <Placeholder alt={alt} />
  );
}

function Attached({ id, name, alt }: { id: string; name: string; alt: string }): ReactNode {
  // As a data URL it has no origin, so an SVG opened by itself could reach nothing of the app's.
  const { data, error } = useQuery({
    queryKey: ["picture", { id, name }],
    queryFn: async () =>
      `data:${imageTypeOf(name) ?? "image/png"};base64,${fromByteArray(new Uint8Array(await api(getAttachment, { id, name })))}`,
    staleTime: "static",
    gcTime: 60_000,
  });
  return data ? (
    <Shown uri={data} alt={alt || name} />
  ) : (
    <Placeholder alt={alt || name} detail={error ? error.message : "Loading…"} />
  );
}

function Shown({ uri, alt }: { uri: string; alt: string }): ReactNode {
  const { zoom } = use(ReadingContext);
  const [size, setSize] = useState<{ width: number; height: number } | null>();
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setSize({ width, height }),
      () => setSize(null),
    );
  }, [uri]);
  if (!size)
    return <Placeholder alt={alt} detail={size === null ? "This image could not be loaded." : "Loading…"} />;
  const shape = {
    width: "100%",
    maxWidth: size.width * zoom,
    aspectRatio: size.width / size.height,
    borderRadius: radius / 2,
  } as const;
  return <Image source={{ uri }} role="img" aria-label={alt} resizeMode="contain" style={shape} />;
}

function Placeholder({
  alt,
  detail,
  onPress,
}: {
  alt: string;
  detail?: string;
  onPress?: () => void;
}): ReactNode {
  return (
    <Card style={{ paddingVertical: space.xs }}>
      <Row icon={ImageIcon} title={alt || "Image"} detail={detail} onPress={onPress} />
    </Card>
  );
}
