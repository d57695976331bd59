from io import BytesIO

from PIL import Image

from tests.support.actors import generate_id
from tests.support.builders import build_stand


def build_log(stand, **overrides):
    """Build a hunt on the morning before `START_TIME`. It starts at 11:10 UTC."""
    return {
        "id": generate_id(),
        "standId": stand["id"],
        "date": "2026-11-13",
        "slot": "am",
        "startTime": "06:10",
        "endTime": "09:40",
        "sightings": [],
        "harvests": [],
        "updatedAt": "2026-11-14T09:00:00Z",
        **overrides,
    }


def build_past_log(stand, **overrides):
    """Build a hunt that is also in the past for a server on the system clock."""
    return build_log(stand, date="2020-11-13", **overrides)


def build_log_edit(log, **overrides):
    return {**log, "updatedAt": "2026-11-14T09:30:00Z", **overrides}


def build_sighting(**overrides):
    return {"id": generate_id(), "species": "Whitetail", "count": 3, "sex": "female", **overrides}


def build_harvest(**overrides):
    return {"id": generate_id(), "species": "Whitetail", "sex": "male", **overrides}


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_jpeg(width=64, height=48):
    return encode_image(Image.new("RGB", (width, height), "olive"))


async def pull_only_log(actor, **cursors):
    (log,) = (await actor.pull_changes(**cursors))["logs"]
    return log


async def post_photo(actor, log, content=None, photo_id=None):
    return await actor.post(
        "/photos",
        data={"id": photo_id or generate_id(), "logId": log["id"]},
        files={"file": ("photo.jpg", build_jpeg() if content is None else content, "image/jpeg")},
    )


async def upload_photo(actor, log, content=None, photo_id=None):
    """Upload a photo that must be accepted, and return the response body."""
    return (await post_photo(actor, log, content, photo_id)).raise_for_status().json()


async def create_photo(admin):
    """Upload a photo to a new log on a new stand."""
    stand = await admin.apply_operation("stand.save", build_stand())
    return await upload_photo(admin, await admin.apply_operation("log.save", build_log(stand)))
