import pytest

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("byte_count", "expected_status_code"), [(8 * MEGABYTE, 200), (8 * MEGABYTE + 1, 413)]
)
async def test_json_body_limit_is_eight_megabytes(owner, byte_count, expected_status_code):
    content = b'{"displayName": "Sam"}'.ljust(byte_count)

    response = await owner.patch("/me", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status_code


async def test_chunked_body_is_not_read_past_limit(anonymous):
    sent_indexes = []

    async def generate_chunks():
        for index in range(20):
            sent_indexes.append(index)
            yield b" " * MEGABYTE

    response = await anonymous.post("/auth/codes", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.json() == {
        "code": "payload_too_large",
        "detail": "the request body exceeds max_size=8 MB",
    }
    assert len(sent_indexes) == 9


async def test_upload_over_limit_is_refused(owner):
    response = await owner.post("/photos", files={"file": bytes(14 * MEGABYTE)})

    assert response.status_code == 413
    assert response.json()["detail"] == "the request body exceeds max_size=13 MB"
