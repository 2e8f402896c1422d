from fastapi import APIRouter, BackgroundTasks

from farefold.auth.dependencies import SignedInCaller
from farefold.dependencies import ConfigDependency, DatabaseDependency
from farefold.support import faq, feedback
from farefold.support.schemas import Faq, Feedback, FeedbackCreate

router = APIRouter(tags=["support"])


@router.get("/faq")
def list_faq(caller: SignedInCaller, database: DatabaseDependency) -> list[Faq]:
    return faq.list_faq(database)


@router.post("/feedback", status_code=201)
def submit_feedback(
    body: FeedbackCreate,
    caller: SignedInCaller,
    database: DatabaseDependency,
    config: ConfigDependency,
    background_tasks: BackgroundTasks,
) -> Feedback:
    stored_feedback = feedback.store_feedback(database, caller.user_id, body)
    background_tasks.add_task(feedback.forward_feedback, config, stored_feedback)
    return stored_feedback.feedback
