"""Serialises a message with its attachments, in little more memory than the result takes."""

from base64 import encodebytes
from collections.abc import Sequence
from dataclasses import dataclass, field
from email.message import EmailMessage, MIMEPart
from io import BytesIO
from typing import BinaryIO

# A base64 line holds 57 bytes, so every chunk ends at the end of a line.
CHUNK_BYTES = 57 * 1024


@dataclass(frozen=True)
class Attachment:
    file_name: str
    media_type: str
    file: BinaryIO
    parameters: dict[str, str] = field(default_factory=dict)


def serialize_message(message: EmailMessage, attachments: Sequence[Attachment]) -> bytes:
    """Append the attachments chunk by chunk; `add_attachment` would copy each several times."""
    if not attachments:
        return message.as_bytes()
    message.make_mixed()
    # Serialising chooses the boundary.
    content = message.as_bytes()
    delimiter = f"--{message.get_boundary()}".encode()
    closing_line = delimiter + b"--\r\n"
    output = BytesIO()
    output.write(content.removesuffix(closing_line))
    for attachment in attachments:
        part = MIMEPart(message.policy)
        main_type, subtype = attachment.media_type.split("/")
        part.set_content(
            b"", main_type, subtype, filename=attachment.file_name, params=attachment.parameters
        )
        output.write(delimiter + b"\r\n" + part.as_bytes())
        while chunk := attachment.file.read(CHUNK_BYTES):
            output.write(encodebytes(chunk).replace(b"\n", b"\r\n"))
    output.write(closing_line)
    return output.getvalue()
