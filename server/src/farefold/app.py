"""Assembles the FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, Depends, FastAPI
from fastapi.routing import APIRoute
from starlette.types import ASGIApp

from farefold.agencies.pcc_router import router as pccs_router
from farefold.agencies.router import router as agencies_router
from farefold.agencies.sub_agency_router import router as sub_agencies_router
from farefold.allocator import configure_allocator
from farefold.auth.router import router as auth_router
from farefold.capacity import PayloadBudget, WriteLimit
from farefold.config import ServerConfig
from farefold.database import Database
from farefold.emails.router import router as emails_router
from farefold.error_handlers import add_error_handlers
from farefold.errors import ErrorResponse
from farefold.health import router as health_router
from farefold.imports.router import router as imports_router
from farefold.jobs import run_jobs
from farefold.live.hub import LiveHub
from farefold.live.router import router as live_router
from farefold.middleware import RequestMiddleware
from farefold.overrides.router import router as overrides_router
from farefold.reference.airports import load_airports
from farefold.settings.router import router as settings_router
from farefold.support.router import router as support_router
from farefold.tickets.router import router as tickets_router
from farefold.uploads.router import router as uploads_router
from farefold.users.router import router as users_router

MAX_BODY_BYTES = 64 * 1024
# Routes are matched in this order, so the most requested come first.
ROUTERS: list[APIRouter] = [
    tickets_router,
    agencies_router,
    settings_router,
    emails_router,
    auth_router,
    uploads_router,
    overrides_router,
    imports_router,
    pccs_router,
    sub_agencies_router,
    users_router,
    support_router,
    live_router,
    health_router,
]


class Application(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        # add_middleware would put it inside the layers that send the 413 and 500 responses.
        return RequestMiddleware(super().build_middleware_stack())


def create_api() -> FastAPI:
    """Return the routes without a configuration, which is enough to describe them."""
    app = Application(
        title="Farefold",
        version=version("farefold"),
        lifespan=_run_lifespan,
        max_body_size=MAX_BODY_BYTES,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            503: {"model": ErrorResponse, "description": "The database is unavailable."},
        },
    )
    add_error_handlers(app)
    for router in ROUTERS:
        write_limits = [Depends(WriteLimit(), scope="function")] if has_writes(router) else []
        app.include_router(router, dependencies=write_limits)
    return app


def create_app(config: ServerConfig) -> FastAPI:
    app = create_api()
    app.state.config = config
    app.state.database = Database(config.database_url)
    return app


def create_worker_app() -> FastAPI:
    """Return the application of a `farefold serve` worker, and tune that process's memory."""
    configure_allocator()
    app = create_app(ServerConfig())
    # Garbage collections then skip the start-up objects, which saves a sixth of an import's time.
    gc.freeze()
    return app


def has_writes(router: APIRouter) -> bool:
    return any(isinstance(route, APIRoute) and route.methods != {"GET"} for route in router.routes)


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.payload_budget = PayloadBudget()
    with app.state.database as database, run_jobs(database):
        with database.read() as connection:
            app.state.airports = load_airports(connection)
        async with LiveHub(database) as app.state.live_hub:
            yield
