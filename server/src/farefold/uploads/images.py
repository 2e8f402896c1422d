"""Validates an uploaded image by its content and re-encodes its pixels alone."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, ImageOps, PngImagePlugin

from farefold.errors import InvalidFileError

MAX_PIXEL_COUNT = 1_000_000
# Pillow holds about three copies of the pixels, at 4 bytes each.
MAX_DECODED_BYTES = MAX_PIXEL_COUNT * 3 * 4
MAX_STORED_SIDE_PIXELS = 1600
MAX_STORED_BYTES = 500_000
JPEG_QUALITY = 88

# By default, the compressed text chunks of a small PNG can expand to 64 MB.
PngImagePlugin.MAX_TEXT_MEMORY = 4 * 1024 * 1024


@dataclass(frozen=True)
class EncodedImage:
    media_type: str
    content: bytes


def normalize_image(content: bytes) -> EncodedImage:
    """Return the image upright, in sRGB, without metadata and within `MAX_STORED_BYTES`."""
    try:
        source = Image.open(BytesIO(content), formats=["PNG", "JPEG"])
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image_format = "PNG" if source.format == "PNG" else "JPEG"
        stored_content = _encode_within_limit(_decode_pixels(source), image_format)
    except Image.DecompressionBombError as error:
        raise InvalidFileError(
            f"the image has more than {MAX_PIXEL_COUNT} pixels", code="invalid_image"
        ) from error
    # For a corrupt file Pillow also raises SyntaxError, IndexError, AssertionError and others.
    except Exception as error:
        raise InvalidFileError(
            "the file is not a complete PNG or JPEG image", code="invalid_image"
        ) from error
    return EncodedImage(Image.MIME[image_format], stored_content)


def _decode_pixels(source: Image.Image) -> Image.Image:
    orientation = source.getexif().get(ExifTags.Base.Orientation)
    image = _convert_to_srgb(source)
    source.close()
    # exif_transpose rewrites the other EXIF tags and fails on a malformed one, so they go first.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 257)
    output_mode = "RGBA" if image.has_transparency_data else "RGB"
    if profile := image.info.get("icc_profile"):
        image = image if image.mode == "CMYK" else image.convert(output_mode)
        # Like a browser, ignore a profile that is corrupt or is for another colour space.
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(BytesIO(profile), srgb, image.mode, output_mode)
            return transform.apply(image)
    return image.convert(output_mode)


def _encode_within_limit(image: Image.Image, image_format: str) -> bytes:
    side_pixels = MAX_STORED_SIDE_PIXELS
    while True:
        image.thumbnail((side_pixels, side_pixels))
        output = BytesIO()
        image.save(output, image_format, quality=JPEG_QUALITY)
        if output.tell() <= MAX_STORED_BYTES:
            return output.getvalue()
        side_pixels = max(image.size) * 3 // 4
