from base64 import b64encode

from sqlalchemy import Connection, func, insert, select, update

from farefold import clock
from farefold.agencies.locks import lock_agency
from farefold.errors import ConflictError, InvalidRequestError, NotFoundError
from farefold.orm import generate_id
from farefold.uploads.images import EncodedImage
from farefold.uploads.models import UploadRow
from farefold.uploads.schemas import UploadedImage

URL_PREFIX = "/uploads/"
MAX_UNREFERENCED_UPLOAD_COUNT = 100


def store_upload(connection: Connection, agency_id: str, image: EncodedImage) -> UploadedImage:
    lock_agency(connection, agency_id)
    unreferenced_count = connection.execute(
        select(func.count(UploadRow.unreferenced_since)).where(UploadRow.agency_id == agency_id)
    ).scalar_one()
    if unreferenced_count >= MAX_UNREFERENCED_UPLOAD_COUNT:
        raise ConflictError(f"the agency already has {unreferenced_count} unreferenced uploads")
    upload_id = generate_id()
    connection.execute(
        insert(UploadRow).values(
            id=upload_id,
            agency_id=agency_id,
            unreferenced_since=clock.get_utc_now(),
            media_type=image.media_type,
            content=image.content,
        )
    )
    return _describe_upload(upload_id, image)


def get_upload(connection: Connection, agency_id: str, upload_id: str) -> UploadedImage:
    return _describe_upload(upload_id, load_image(connection, agency_id, URL_PREFIX + upload_id))


def load_image(connection: Connection, agency_id: str, url: str) -> EncodedImage:
    row = connection.execute(
        select(UploadRow.media_type, UploadRow.content).where(
            UploadRow.id == url.removeprefix(URL_PREFIX), UploadRow.agency_id == agency_id
        )
    ).first()
    if row is None:
        raise NotFoundError(f"the agency has no upload {url}")
    return EncodedImage(*row)


def require_upload(connection: Connection, agency_id: str, url: str | None) -> None:
    """Refuse a `url` that is not the agency's. Call it in the transaction that stores `url`.

    The update locks the row and ends its grace period, so a concurrent purge cannot delete it.
    """
    if url is None:
        return
    result = connection.execute(
        update(UploadRow)
        .where(UploadRow.id == url.removeprefix(URL_PREFIX), UploadRow.agency_id == agency_id)
        .values(unreferenced_since=None)
    )
    if result.rowcount == 0:
        raise InvalidRequestError(f"the agency has no upload {url}", code="invalid_image")


def _describe_upload(upload_id: str, image: EncodedImage) -> UploadedImage:
    data_uri = f"data:{image.media_type};base64,{b64encode(image.content).decode()}"
    return UploadedImage(id=upload_id, url=URL_PREFIX + upload_id, data_uri=data_uri)
