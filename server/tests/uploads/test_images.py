import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, PngImagePlugin

from farefold.errors import InvalidFileError
from farefold.uploads.images import normalize_image
from tests.branding_factories import encode_image

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def reopen(content):
    return Image.open(BytesIO(normalize_image(content).content))


def build_noise(size):
    return Image.frombytes("RGB", size, random.Random(1).randbytes(size[0] * size[1] * 3))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image(image_format="GIF"),
        encode_image(build_noise((64, 64)), "JPEG")[:-900],
        encode_image(build_noise((64, 64)), "PNG")[:-900],
    ],
    ids=["empty", "svg", "gif", "truncated-jpeg", "truncated-png"],
)
def test_other_content_is_refused(content):
    with pytest.raises(InvalidFileError, match="not a complete PNG or JPEG"):
        normalize_image(content)


@pytest.mark.parametrize("side_pixels", [1001, 14000])
def test_small_file_with_too_many_pixels_is_refused(side_pixels):
    with pytest.raises(InvalidFileError, match="more than 1000000 pixels"):
        normalize_image(encode_image(Image.new("1", (side_pixels, side_pixels))))


def test_small_file_with_too_much_text_is_refused():
    text_chunks = PngImagePlugin.PngInfo()
    for index in range(5):
        text_chunks.add_text(f"Comment {index}", " " * 1_000_000, zip=True)

    with pytest.raises(InvalidFileError):
        normalize_image(encode_image(pnginfo=text_chunks))


def test_multi_picture_jpeg_is_stored_as_jpeg():
    content = encode_image(None, "MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))])

    assert normalize_image(content).media_type == "image/jpeg"


def test_exif_orientation_is_applied():
    content = encode_image(None, "JPEG", exif=build_exif(ExifTags.Base.Orientation, 6))

    assert reopen(content).size == (20, 40)


def test_orientation_is_applied_despite_a_malformed_exif_tag():
    exif = build_exif(ExifTags.Base.Orientation, 6)
    exif[ExifTags.Base.Artist] = "Asha"
    # Renumbers the text tag Artist (0x013B) as the numeric tag XResolution (0x011A).
    malformed_exif = exif.tobytes().replace(b"\x01\x3b", b"\x01\x1a")

    assert reopen(encode_image(None, "JPEG", exif=malformed_exif)).size == (20, 40)


def test_jpeg_metadata_is_removed():
    exif = build_exif(ExifTags.Base.Artist, "secret")
    content = encode_image(None, "JPEG", exif=exif, comment="secret", xmp=b"secret") + b"secret"

    assert b"secret" not in normalize_image(content).content


def test_png_metadata_is_removed():
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_text("Author", "secret")

    assert reopen(encode_image(pnginfo=text_chunks, icc_profile=SRGB_PROFILE)).info == {}


@pytest.mark.parametrize(
    ("mode", "options"),
    [
        ("RGBA", {}),
        ("RGBA", {"icc_profile": SRGB_PROFILE}),
        ("LA", {}),
        ("P", {"transparency": 0}),
        ("RGB", {"transparency": (0, 0, 0), "icc_profile": SRGB_PROFILE}),
    ],
)
def test_transparency_is_kept(mode, options):
    image = reopen(encode_image(Image.new(mode, (4, 4)), **options))

    assert image.getpixel((0, 0)) == (0, 0, 0, 0)


def test_cmyk_jpeg_is_stored_as_rgb():
    assert reopen(encode_image(Image.new("CMYK", (4, 4)), "JPEG")).mode == "RGB"


def test_16_bit_grey_keeps_its_brightness():
    image = reopen(encode_image(Image.new("I;16", (4, 4), 128 * 257)))

    assert image.getpixel((0, 0)) == (128, 128, 128)


def test_unreadable_colour_profile_is_ignored():
    assert reopen(encode_image(icc_profile=b"corrupt")).getpixel((0, 0)) == (0, 0, 128)


def test_large_image_is_scaled_down_in_proportion():
    assert reopen(encode_image(Image.new("RGB", (2000, 500)))).size == (1600, 400)


def test_stored_size_is_bounded():
    assert len(normalize_image(encode_image(build_noise((570, 570)))).content) <= 500_000
