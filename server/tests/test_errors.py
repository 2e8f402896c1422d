def test_missing_token_is_refused_with_the_error_body(client):
    response = client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_unknown_path_is_refused_with_the_error_body(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_validation_error_names_the_field(client, agent):
    response = client.get("/tickets", params={"pcc": "!"}, headers=agent.headers)

    assert response.json()["detail"].startswith("query.pcc: ")
