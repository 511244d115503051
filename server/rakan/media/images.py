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


def convert_to_bitmap(image: Image.Image) -> Image.Image:
    size_limit = (PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS)
    # Lets the JPEG decoder scale down while it reads, which saves most of the memory and time.
    image.draft("RGB", size_limit)
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    image = image.convert("RGBA")
    image.thumbnail(size_limit, Image.Resampling.LANCZOS)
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
    thumbnail = bitmap.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS), Image.Resampling.LANCZOS)
    return encode_jpeg(thumbnail)
