import pytest


@pytest.fixture
def import_key(client, admin):
    return client.post("/import-keys", json={"label": "Back office"}, headers=admin.headers).json()


@pytest.fixture
def post_file(client, import_key):
    def post(content, file_name="record.txt"):
        headers = {"Authorization": f"Bearer {import_key['key']}"}
        params = {"file_name": file_name}
        return client.post("/imports", params=params, content=content, headers=headers)

    return post
