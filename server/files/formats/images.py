"""Re-encodes an uploaded image as upright JPEG files without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError

from core.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
FULL_SIDE_PIXELS = 1_600
JPEG_QUALITY = 85
MAX_PIXEL_COUNT = 52_000_000
THUMBNAIL_SIDE_PIXELS = 540


@dataclass(frozen=True)
class EncodedImage:
    full: bytes
    thumbnail: bytes


def encode_image(content: IO[bytes]) -> EncodedImage:
    try:
        image = _decode_image(content)
    except UnidentifiedImageError:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, "Only JPEG, PNG, WebP, GIF") from None
    except Image.DecompressionBombError:
        message = f"The image exceeds {MAX_PIXEL_COUNT} pixels"
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, message) from None
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.FILE_DAMAGED, f"The image is unreadable: {error}") from error
    full = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return EncodedImage(full=full, thumbnail=_encode_jpeg(image))


def _decode_image(content: IO[bytes]) -> Image.Image:
    """Return the pixels on a new white canvas, which inherits no metadata."""
    with Image.open(content, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        # A JPEG is then decoded at a reduced scale.
        source.draft(None, (FULL_SIDE_PIXELS, FULL_SIDE_PIXELS))
        ImageOps.exif_transpose(source, in_place=True)
        image = source.convert("RGBA")
    image.thumbnail((FULL_SIDE_PIXELS, FULL_SIDE_PIXELS))
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    return canvas


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
