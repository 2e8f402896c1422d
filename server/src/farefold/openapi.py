"""Prints the OpenAPI document: `python -m farefold.openapi`."""

import json
from typing import Any

from farefold.app import create_api
from farefold.live.schemas import LiveMessage


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    # OpenAPI cannot describe a WebSocket route, but the app needs the type of its messages.
    document["components"]["schemas"]["LiveMessage"] = LiveMessage.model_json_schema()
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
