"""Images and settings, saved through the API."""

from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="PNG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 20), "navy")).save(output, image_format, **options)
    return output.getvalue()


def post_upload(client, user, content=None):
    file = ("logo.png", encode_image() if content is None else content, "image/png")
    return client.post("/uploads", files={"file": file}, headers=user.headers)


def create_upload(client, user, content=None):
    """Return the URL of a new upload."""
    return post_upload(client, user, content).json()["url"]


def put_settings(client, user, *, texts=None, toggles=None, **values):
    """Load the settings, apply the changes and save them."""
    settings = client.get("/settings", headers=user.headers).json() | values
    settings["texts"] |= texts or {}
    settings["toggles"] |= toggles or {}
    return client.put("/settings", json=settings, headers=user.headers)


def build_sub_agency(**overrides):
    return {
        "name": "Malabar Tours",
        "address1": "",
        "address2": "",
        "phone": "",
        "email": "",
        "logo_url": None,
        **overrides,
    }
