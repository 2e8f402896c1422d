from farefold.fields import Schema


class UploadedImage(Schema):
    id: str
    url: str
    data_uri: str
