"""Validates an uploaded image by its content and re-encodes its pixels alone."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from farefold.errors import InvalidFileError

MAX_PIXEL_COUNT = 4096 * 4096
MAX_STORED_SIDE_PIXELS = 1600
MAX_STORED_BYTES = 500_000
JPEG_QUALITY = 88


@dataclass(frozen=True)
class EncodedImage:
    media_type: str
    content: bytes


def normalize_image(content: bytes) -> EncodedImage:
    """Return the image upright, in sRGB, without metadata and within `MAX_STORED_BYTES`."""
    try:
        source = Image.open(BytesIO(content), formats=["PNG", "JPEG"])
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise _create_pixel_limit_error()
        image_format = "PNG" if source.format == "PNG" else "JPEG"
        image = _convert_to_srgb(ImageOps.exif_transpose(source))
    except Image.DecompressionBombError as error:
        raise _create_pixel_limit_error() from error
    except (OSError, SyntaxError, ValueError, ImageCms.PyCMSError) as error:
        raise InvalidFileError(
            "the file is not a complete PNG or JPEG image", code="invalid_image"
        ) from error
    image.info.clear()
    return EncodedImage(Image.MIME[image_format], _encode_within_limit(image, image_format))


def _create_pixel_limit_error() -> InvalidFileError:
    return InvalidFileError(
        f"the image has more than {MAX_PIXEL_COUNT} pixels", code="invalid_image"
    )


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 257)
    profile = image.info.get("icc_profile")
    if profile and image.mode in {"RGB", "RGBA", "CMYK"}:
        output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
        transform = ImageCms.buildTransform(
            BytesIO(profile), ImageCms.createProfile("sRGB"), image.mode, output_mode
        )
        converted_image = transform.apply(image)
        converted_image.info = image.info
        image = converted_image
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def _encode_within_limit(image: Image.Image, image_format: str) -> bytes:
    side_pixels = MAX_STORED_SIDE_PIXELS
    while True:
        image.thumbnail((side_pixels, side_pixels))
        output = BytesIO()
        image.save(output, image_format, quality=JPEG_QUALITY)
        if output.tell() <= MAX_STORED_BYTES:
            return output.getvalue()
        side_pixels = max(image.size) * 3 // 4
