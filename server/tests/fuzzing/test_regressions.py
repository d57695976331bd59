import pytest

from tests.support.logs import build_log
from tests.support.openapi import OPENAPI
from tests.support.responses import get_error


@pytest.mark.parametrize("instant", ["1970-01-01T00:00:00+01:00", "2200-01-01T23:59:00-01:00"])
async def test_instant_that_is_out_of_range_only_in_utc_is_not_stored(member, stand, instant):
    log = build_log(stand, weather={"sourceTime": instant})

    result = await member.send_operation("log.save", log)

    assert result["errorCode"] == "invalid_operation"
    assert (await member.pull_changes())["logs"] == []


@pytest.mark.parametrize("local_part", ["=?utf-8?q?pat?=", "=?utf-8?q?a=0D=0ACc=3A?="])
async def test_email_address_with_encoded_word_is_refused(anonymous, local_part):
    response = await anonymous.post("/auth/codes", json={"email": f"{local_part}@example.com"})

    assert get_error(response) == (422, "invalid_input")


def test_errors_of_download_are_documented_as_json():
    operation = OPENAPI["paths"]["/photos/{photoId}"]["get"]

    assert list(operation["responses"]["4XX"]["content"]) == ["application/json"]
