"""Writes each log record to standard error as one line of JSON, without request data."""

import logging
from collections.abc import Iterator

import structlog
from structlog.processors import CallsiteParameter
from structlog.tracebacks import Trace
from structlog.typing import EventDict, ExcInfo, WrappedLogger

from standboard.settings import LogLevel


def describe_trace(trace: Trace) -> Iterator[dict[str, object]]:
    for stack in trace.stacks:
        frames = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in stack.frames]
        yield {"type": stack.exc_type, "frames": frames}
        for group_member in stack.exceptions:
            yield from describe_trace(group_member)


def describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Describe an exception and its causes. Their messages can quote tokens and coordinates."""
    return list(describe_trace(structlog.tracebacks.extract(*exc_info)))


def truncate_to_first_line(_logger: WrappedLogger, _method: str, entry: EventDict) -> EventDict:
    """Remove the later lines of a message, where asyncio and Pydantic quote values."""
    entry["event"] = entry["event"].partition("\n")[0]
    return entry


def is_free_of_request_url(record: logging.LogRecord) -> bool:
    """Reject uvicorn's record of a WebSocket handshake, which `access_log` does not disable."""
    return '"WebSocket %s"' not in str(record.msg)


def create_log_handler() -> logging.Handler:
    formatter = structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            truncate_to_first_line,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.CallsiteParameterAdder([CallsiteParameter.PROCESS]),
            structlog.contextvars.merge_contextvars,
            structlog.processors.ExceptionRenderer(describe_exception),
        ],
        processor=structlog.processors.JSONRenderer(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    handler.addFilter(is_free_of_request_url)
    return handler


def configure_logging(level: LogLevel) -> None:
    # Libraries stay at WARNING, because httpx logs each tile and weather URL at INFO.
    logging.basicConfig(level=logging.WARNING, handlers=[create_log_handler()], force=True)
    logging.captureWarnings(True)
    for logger_name in ("standboard", "uvicorn"):
        logging.getLogger(logger_name).setLevel(level.upper())
