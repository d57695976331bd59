import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy.exc import OperationalError
from structlog.contextvars import bound_contextvars

from standboard.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


@contextmanager
def suppress_job_error(**row_ids: UUID | int) -> Iterator[None]:
    """Log an exception with `row_ids` and continue, so that one failing row blocks no other."""
    with bound_contextvars(**{name: str(row_id) for name, row_id in row_ids.items()}):
        try:
            yield
        # An outage is logged without the traceback that every run would repeat.
        except ServiceUnavailableError as error:
            logger.warning("Job postponed: error_code=%s, detail=%s", error.code, error.detail)
        except OperationalError:
            logger.warning("Job postponed: error_code=database_unavailable")
        except Exception:
            logger.exception("Job failed")
