from uuid import UUID

import pytest

from dev.adapters import FakeAdapters
from dev.databases import create_temporary_database
from dev.fakes.clock import FakeClock
from dev.records import add_membership, create_signed_in_user
from dev.settings import build_dev_settings
from standboard.app import create_app
from standboard.clubs.writes import begin_club_write
from standboard.context import AppContext
from standboard.database import create_database_engine, create_session_factory
from standboard.settings import Settings
from tests.authorization.scenario import create_scenario
from tests.support.actors import Actor, create_anonymous_client
from tests.support.builders import START_TIME, build_booking, build_check_in, build_stand
from tests.support.logs import build_log
from tests.support.tables import replace_tables


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url, pytest.MonkeyPatch.context() as monkeypatch:
        # No test may depend on the settings in the developer's shell or .env, or on a proxy.
        for name in Settings.model_fields:
            monkeypatch.delenv(name.upper(), raising=False)
        monkeypatch.setenv("no_proxy", "*")
        yield url


@pytest.fixture(scope="session")
def shared_engine(database_url):
    """Compiling statements is slow, so tests share one engine and its statement cache."""
    return create_database_engine(database_url)


@pytest.fixture(scope="module")
async def engine(shared_engine):
    yield shared_engine
    # Parallel test processes share PostgreSQL's connection limit, so none keeps a full pool.
    await shared_engine.dispose()


@pytest.fixture(scope="session")
def shared_app(database_url, tmp_path_factory):
    """Building the routes is slow, so tests share one app and each replaces its context."""
    settings = build_dev_settings(database_url, tmp_path_factory.mktemp("media"))
    return create_app(settings, FakeAdapters())


@pytest.fixture(scope="module")
async def scenario(shared_app, database_url, engine, tmp_path_factory):
    settings = build_dev_settings(database_url, tmp_path_factory.mktemp("media"))
    yield await create_scenario(shared_app, settings, engine)
    await replace_tables(engine, {})


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def settings(database_url, media_directory):
    return build_dev_settings(database_url, media_directory)


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def adapters(clock):
    return FakeAdapters(clock=clock)


@pytest.fixture
def sent_pushes(adapters):
    return adapters.push_gateway.sent_pushes


@pytest.fixture
def sent_emails(adapters):
    return adapters.email_sender.sent_emails


@pytest.fixture
async def context(settings, adapters, engine):
    yield AppContext(settings, adapters, create_session_factory(engine), started_at=START_TIME)
    await replace_tables(engine, {})


@pytest.fixture
def app(shared_app, context):
    shared_app.state.context = context
    return shared_app


@pytest.fixture
def anonymous(app):
    return create_anonymous_client(app)


@pytest.fixture
def create_actor(app, context, clock):
    """Return a function that creates a signed-in user, optionally as a member of a club."""

    async def create_signed_in_actor(display_name, club_id=None, role="member"):
        now = clock.get_current_time()
        async with context.session_factory.begin() as session:
            credentials = await create_signed_in_user(session, display_name, now)
            if club_id is not None:
                write = await begin_club_write(session, UUID(club_id), now)
                add_membership(write, credentials.user.id, role)
        actor = Actor(app, credentials)
        actor.club_id = club_id
        return actor

    return create_signed_in_actor


@pytest.fixture
async def owner(create_actor):
    actor = await create_actor("Sam Hale")
    await actor.create_club("Creek Lease")
    return actor


@pytest.fixture
async def admin(create_actor, owner):
    return await create_actor("Dale Walker", owner.club_id, "admin")


@pytest.fixture
async def member(create_actor, owner):
    return await create_actor("Ray Miller", owner.club_id)


@pytest.fixture
async def other_member(create_actor, owner):
    return await create_actor("Lee Cole", owner.club_id)


@pytest.fixture
async def non_member(create_actor):
    """The owner of a different club."""
    actor = await create_actor("Pat Owens")
    await actor.create_club("Ridge Club")
    return actor


@pytest.fixture
async def stand(owner):
    return await owner.apply_operation("stand.save", build_stand())


@pytest.fixture
async def second_stand(owner):
    return await owner.apply_operation("stand.save", build_stand(name="Oak Flat", lat=37.995))


@pytest.fixture
async def booking(member, stand):
    return await member.apply_operation("booking.create", build_booking(stand))


@pytest.fixture
async def check_in(member, stand):
    """A walk-up check-in at 05:00, with the default expected check-out time of noon."""
    return await member.apply_operation("checkIn.start", build_check_in(stand))


@pytest.fixture
async def log(member, stand):
    return await member.apply_operation("log.save", build_log(stand))
