"""The invented agencies' logos, as PNG."""

from io import BytesIO

from PIL import Image, ImageDraw

# Pillow draws without antialiasing, so shapes are drawn large and then scaled down.
CANVAS_SIZE = 1000
LOGO_SIZE = 250


def draw_mountain_logo() -> bytes:
    image, draw = _create_disc("#0f5c63")
    draw.polygon([(170, 680), (400, 320), (540, 540), (630, 430), (830, 680)], fill="white")
    draw.circle((690, 290), 66, fill="#f6b73c")
    return _encode_png(image)


def draw_lotus_logo() -> bytes:
    image, _ = _create_disc("#82205e")
    for angle, color in [
        (72, "#e9a6cd"),
        (-72, "#e9a6cd"),
        (36, "#f6d5e8"),
        (-36, "#f6d5e8"),
        (0, "white"),
    ]:
        petal = Image.new("RGBA", image.size)
        ImageDraw.Draw(petal).ellipse((415, 260, 585, 690), fill=color)
        image.alpha_composite(petal.rotate(angle, center=(500, 650)))
    return _encode_png(image)


def _create_disc(color: str) -> tuple[Image.Image, ImageDraw.ImageDraw]:
    image = Image.new("RGBA", (CANVAS_SIZE, CANVAS_SIZE))
    draw = ImageDraw.Draw(image)
    draw.ellipse((0, 0, CANVAS_SIZE - 1, CANVAS_SIZE - 1), fill=color)
    return image, draw


def _encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.resize((LOGO_SIZE, LOGO_SIZE), Image.Resampling.LANCZOS).save(output, "PNG")
    return output.getvalue()
