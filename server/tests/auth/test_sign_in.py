import asyncio
import re
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from standboard.auth.jobs import delete_expired_codes
from standboard.auth.models import BearerToken, SignInCode
from tests.support.responses import get_error

EMAIL = "sam@example.com"


@pytest.fixture
def request_code(anonymous, adapters):
    async def post_code_request(email=EMAIL):
        (await anonymous.post("/auth/codes", json={"email": email})).raise_for_status()
        return re.search(r"\d{6}", adapters.email_sender.sent_emails[-1].body).group()

    return post_code_request


async def submit_code(client, code, email=EMAIL):
    return await client.post("/auth/tokens", json={"email": email, "code": code})


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def select_scalar(context, column):
    async with context.session_factory() as session:
        return await session.scalar(select(column))


async def test_correct_code_returns_working_token(anonymous, request_code):
    token = (await submit_code(anonymous, await request_code())).json()["token"]

    response = await anonymous.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_email_is_trimmed_and_case_insensitive(anonymous, request_code, owner):
    code = await request_code(f"  {owner.email.upper()} ")

    response = await submit_code(anonymous, code, owner.email)

    assert response.json()["user"]["id"] == owner.user_id


async def test_incorrect_code_is_unauthorized(anonymous, request_code):
    response = await submit_code(anonymous, build_incorrect_code(await request_code()))

    assert get_error(response) == (401, "invalid_code")


async def test_code_is_single_use_under_concurrency(anonymous, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(submit_code(anonymous, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_expires_after_ten_minutes(
    anonymous, request_code, clock, age_seconds, expected_status
):
    code = await request_code()
    clock.advance_time(timedelta(seconds=age_seconds))

    response = await submit_code(anonymous, code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_five_attempts(anonymous, request_code, failure_count, expected_status):
    code = await request_code()
    for _ in range(failure_count):
        await submit_code(anonymous, build_incorrect_code(code))

    response = await submit_code(anonymous, code)

    assert response.status_code == expected_status


async def test_concurrent_guesses_count_five_attempts(anonymous, request_code, context):
    incorrect_code = build_incorrect_code(await request_code())

    await asyncio.gather(*(submit_code(anonymous, incorrect_code) for _ in range(30)))

    assert await select_scalar(context, SignInCode.attempt_count) == 5


async def test_resend_replaces_previous_code(anonymous, request_code, monkeypatch):
    monkeypatch.setattr("standboard.auth.codes.generate_code", iter(["111111", "222222"]).__next__)
    await request_code()
    await request_code()

    response = await submit_code(anonymous, "111111")

    assert response.status_code == 401


async def test_email_is_limited_to_five_codes_under_concurrency(anonymous):
    requests = (anonymous.post("/auth/codes", json={"email": EMAIL}) for _ in range(7))

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 2


async def test_rate_limit_resets_after_one_hour(anonymous, request_code, clock):
    for _ in range(5):
        await request_code()
    clock.advance_time(timedelta(hours=1))

    response = await anonymous.post("/auth/codes", json={"email": EMAIL})

    assert response.status_code == 204


async def test_client_ip_is_limited_to_sixty_codes(anonymous, request_code):
    for index in range(60):
        await request_code(f"hunter{index}@example.com")

    response = await anonymous.post("/auth/codes", json={"email": EMAIL})

    assert response.json()["detail"] == "client_ip reached the limit of 60 requests per hour"


async def test_failed_delivery_keeps_previous_code_valid(anonymous, request_code, adapters):
    code = await request_code()
    adapters.email_sender.is_available = False
    await anonymous.post("/auth/codes", json={"email": EMAIL})

    response = await submit_code(anonymous, code)

    assert response.status_code == 200


async def test_code_is_stored_hashed(request_code, context):
    code = await request_code()

    assert code.encode() not in await select_scalar(context, SignInCode.code_hash)


async def test_token_is_stored_hashed(owner, context):
    assert owner.token.encode() not in await select_scalar(context, BearerToken.token_hash)


async def test_revoked_token_is_unauthorized(owner):
    await owner.delete("/auth/tokens/current")

    response = await owner.get("/me")

    assert response.status_code == 401


async def test_job_deletes_codes_older_than_one_hour(request_code, context, clock):
    await request_code()
    clock.advance_time(timedelta(hours=1))
    await request_code()

    await delete_expired_codes(context)

    assert await select_scalar(context, func.count(SignInCode.id)) == 1
