import sharp from "sharp";
import { ApiError } from "../core/errors";

// Admits the 50-megapixel photos of current phones.
const MAX_INPUT_PIXEL_COUNT = 52_000_000;
export const MAX_OUTPUT_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 85;

const SIGNATURE_LENGTH_BYTES = 12;
const HEX_SIGNATURES = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};

/** Checked before sharp reads `content`, so that its SVG, TIFF and GIF parsers see no upload. */
function hasSupportedSignature(content: Buffer): boolean {
  const header = content.toString("hex", 0, SIGNATURE_LENGTH_BYTES);
  return Object.values(HEX_SIGNATURES).some((signature) => signature.test(header));
}

function throwUnsupportedImage(): never {
  throw new ApiError("unsupported_image", "file is not a valid JPEG, PNG or WebP image");
}

/** Returns an upright JPEG without metadata, since EXIF can hold the position of the camera. */
export async function reencodeImage(content: Buffer): Promise<Buffer> {
  if (!hasSupportedSignature(content)) throwUnsupportedImage();

  const image = sharp(content, { limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(throwUnsupportedImage);
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new ApiError(
      "payload_too_large",
      `file has ${width} x ${height} pixels; the limit is ${MAX_INPUT_PIXEL_COUNT}`,
    );
  }

  return image
    .resize(MAX_OUTPUT_SIDE_PIXELS, MAX_OUTPUT_SIDE_PIXELS, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnsupportedImage);
}
