"""Decodes uploaded images and encodes them as JPEG without metadata."""

import io
import struct
from dataclasses import dataclass

from django.core.files import File
from PIL import Image, ImageOps, UnidentifiedImageError

from rakan.core.errors import InvalidInputError

# The JPEG decoder also reads the MPO files that some phone cameras write.
SUPPORTED_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "AVIF")
MAX_MEGAPIXELS = 64
PHOTO_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 480
JPEG_QUALITY = 80

DECODER_ERRORS = (OSError, EOFError, RuntimeError, SyntaxError, TypeError, ValueError, struct.error)


@dataclass(frozen=True, kw_only=True)
class DecodedImage:
    is_gif: bool
    # Upright, opaque RGB within PHOTO_EDGE_PIXELS. For a GIF, its first frame.
    bitmap: Image.Image


def create_damaged_file_error() -> InvalidInputError:
    return InvalidInputError("file_damaged", "The file is incomplete or damaged")


def create_image_too_large_error() -> InvalidInputError:
    return InvalidInputError("image_too_large", f"The image exceeds {MAX_MEGAPIXELS} megapixels")


def shrink_image(image: Image.Image, *, edge_pixels: int) -> Image.Image:
    """Unlike Image.thumbnail(), never round the short edge of a thin image down to 0 pixels."""
    scale = min(1, edge_pixels / max(image.size))
    width, height = (max(1, round(length * scale)) for length in image.size)
    return image.resize((width, height), Image.Resampling.LANCZOS, reducing_gap=2)


def convert_to_bitmap(image: Image.Image) -> Image.Image:
    # Lets the JPEG decoder scale down while it reads, which saves most of the memory and time.
    image.draft("RGB", (PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS))
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    image = shrink_image(image.convert("RGBA"), edge_pixels=PHOTO_EDGE_PIXELS)
    # A new image has none of the source's EXIF, XMP or comments.
    bitmap = Image.new("RGB", image.size, "white")
    bitmap.paste(image, mask=image)
    return bitmap


def decode_image(file: "File[bytes]") -> DecodedImage | None:
    """Return None when `file` is not in one of SUPPORTED_FORMATS."""
    try:
        image = Image.open(file, formats=SUPPORTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise create_image_too_large_error()
        return DecodedImage(is_gif=image.format == "GIF", bitmap=convert_to_bitmap(image))
    except UnidentifiedImageError:
        return None
    except Image.DecompressionBombError:
        raise create_image_too_large_error() from None
    except DECODER_ERRORS:
        raise create_damaged_file_error() from None


def encode_jpeg(bitmap: Image.Image) -> bytes:
    output = io.BytesIO()
    bitmap.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_thumbnail(bitmap: Image.Image) -> bytes:
    return encode_jpeg(shrink_image(bitmap, edge_pixels=THUMBNAIL_EDGE_PIXELS))
