import threading
from datetime import timedelta

from fastapi.testclient import TestClient

from farefold import jobs
from farefold.app import create_app


def test_application_runs_a_job_at_its_interval(config, monkeypatch):
    job_ran = threading.Event()

    def record_run(_database):
        job_ran.set()

    monkeypatch.setitem(jobs.JOB_INTERVALS, record_run, timedelta(milliseconds=50))

    with TestClient(create_app(config)):
        assert job_ran.wait(timeout=30)
