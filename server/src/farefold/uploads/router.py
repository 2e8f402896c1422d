from fastapi import APIRouter, UploadFile
from fastapi.concurrency import run_in_threadpool

from farefold.auth.dependencies import Administrator, SignedInCaller
from farefold.capacity import PayloadBudgetDependency
from farefold.dependencies import DatabaseDependency
from farefold.errors import TooLargeError
from farefold.fields import Id
from farefold.uploads import service
from farefold.uploads.images import MAX_DECODED_BYTES, EncodedImage, normalize_image
from farefold.uploads.route import MAX_MULTIPART_OVERHEAD_BYTES, UploadRoute
from farefold.uploads.schemas import UploadedImage

MAX_IMAGE_BYTES = 1024 * 1024

router = APIRouter(tags=["uploads"], route_class=UploadRoute)


@router.post(
    "/uploads", status_code=201, max_body_size=MAX_IMAGE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES
)
async def upload_image(
    file: UploadFile,
    caller: Administrator,
    database: DatabaseDependency,
    budget: PayloadBudgetDependency,
) -> UploadedImage:
    def store_image(image: EncodedImage) -> UploadedImage:
        with database.write() as connection:
            return service.store_upload(connection, caller.agency_id, image)

    content = await file.read()
    if len(content) > MAX_IMAGE_BYTES:
        raise TooLargeError(f"file has {len(content)} bytes, but the limit is {MAX_IMAGE_BYTES}")
    async with budget.reserve(MAX_DECODED_BYTES):
        image = await run_in_threadpool(normalize_image, content)
    return await run_in_threadpool(store_image, image)


@router.get("/uploads/{upload_id}")
def get_image(upload_id: Id, caller: SignedInCaller, database: DatabaseDependency) -> UploadedImage:
    with database.read() as connection:
        return service.get_upload(connection, caller.agency_id, upload_id)
