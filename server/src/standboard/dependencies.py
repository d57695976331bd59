"""Request dependencies. They are coroutines because FastAPI runs plain functions in threads."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session
        await session.commit()


async def get_current_time(context: Context) -> datetime:
    return context.adapters.clock.get_current_time()


# With scope="function" the commit completes before the response is sent.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
