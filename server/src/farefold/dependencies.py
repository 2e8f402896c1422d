"""The application's shared objects, as route parameters."""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from farefold.config import ServerConfig
from farefold.database import Database
from farefold.reference.airports import Airports


# These are coroutines because FastAPI sends a synchronous dependency to a thread.
async def get_database(request: HTTPConnection) -> Database:
    database: Database = request.app.state.database
    return database


async def get_config(request: HTTPConnection) -> ServerConfig:
    config: ServerConfig = request.app.state.config
    return config


async def get_airports(request: HTTPConnection) -> Airports:
    airports: Airports = request.app.state.airports
    return airports


DatabaseDependency = Annotated[Database, Depends(get_database)]
ConfigDependency = Annotated[ServerConfig, Depends(get_config)]
AirportsDependency = Annotated[Airports, Depends(get_airports)]
