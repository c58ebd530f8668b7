from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from cranny.content_files import Slug
from cranny.conversations.models import ConversationStatus, MessageKind, MessageRole
from cranny.media.service import URL_PATTERN
from cranny.pests.sheet import Category
from cranny.plans.schemas import IdentificationOut, PlanOut
from cranny.schemas import ApiModel, UserText

MediaUrl = Annotated[str, StringConstraints(pattern=URL_PATTERN)]


class ConversationIn(ApiModel):
    id: UUID


class ProgressOut(ApiModel):
    done_step_count: int
    step_count: int


class ConversationOut(ApiModel):
    id: UUID
    user_id: UUID
    title: str
    status: ConversationStatus
    identification: IdentificationOut | None
    progress: ProgressOut | None
    created_at: datetime
    updated_at: datetime


class ConversationListOut(ApiModel):
    items: list[ConversationOut]
    next_cursor: str | None


class MessageIn(ApiModel):
    id: UUID
    text: UserText = Field(default="", max_length=2000)
    image_urls: list[MediaUrl] = Field(default=[], max_length=3)
    audio_transcript: bool = False

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not self.text and not self.image_urls:
            raise ValueError("text and imageUrls must not both be empty")
        return self


class CorrectionIn(ApiModel):
    id: UUID = Field(description="The id of the user's message that records the correction.")
    chosen_pest_id: Slug | None = Field(default=None, description="Null asks the advisor again.")
    allows_photo_training: bool = False


class AnswerOptionOut(ApiModel):
    text: str
    plate_url: str | None
    category: Category | None = Field(description="Null when the plate shows a sign.")


class QuestionOut(ApiModel):
    introduction: str
    text: str
    number: int | None = Field(description="1 to 3, or null for an optional question.")
    options: list[AnswerOptionOut]


class PhoneNumberOut(ApiModel):
    label: str
    number: str


class MessageOut(ApiModel):
    id: UUID
    conversation_id: UUID
    role: MessageRole
    kind: MessageKind
    text: str
    image_urls: list[str]
    audio_transcript: bool
    quick_replies: list[str]
    question: QuestionOut | None
    identification: IdentificationOut | None
    plan: PlanOut | None
    is_emergency: bool
    phone_numbers: list[PhoneNumberOut]
    is_ai_generated: bool
    created_at: datetime


class MessageListOut(ApiModel):
    items: list[MessageOut] = Field(description="Newest first.")
    next_cursor: str | None


class TurnOut(ApiModel):
    user_message: MessageOut
    messages: list[MessageOut] = Field(description="The advisor's replies, in order.")
