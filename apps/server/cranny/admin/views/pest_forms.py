from flask_wtf.file import FileField, FileRequired
from wtforms import (
    FieldList,
    Form,
    FormField,
    SelectChoice,
    SelectField,
    StringField,
)
from wtforms.validators import Optional

from cranny.admin.fields import (
    Choices,
    ChoicesField,
    LinesField,
    NumberField,
    TermsForm,
    WholeNumberField,
    create_paragraph_field,
    create_title_field,
    list_literal_choices,
    list_pest_choices,
    prepend_blank_choice,
)
from cranny.admin.form_page import BackOfficeForm
from cranny.advisor.traits import load_traits
from cranny.pests.sheet import Category, Hazard, LegalNoticeId, LegalStatus, Verdict


def list_optional_pest_choices() -> Choices:
    return prepend_blank_choice(list_pest_choices())


def list_trait_choices() -> Choices:
    return [
        SelectChoice(trait_id, f"{trait.group}: {trait.definition.label.en}")
        for trait_id, trait in load_traits().items()
    ]


class StepForm(Form):
    id = StringField("Step id", description="Lower case with hyphens, such as air-room.")
    title = create_title_field("Title")
    detail = create_paragraph_field("Detail")


class LookAlikeForm(Form):
    pest_id = SelectField("Look-alike", choices=list_optional_pest_choices, default="")
    difference = create_title_field("How it differs")


class FollowUpForm(Form):
    count_method = SelectField(
        "What users count",
        choices=prepend_blank_choice(
            [SelectChoice("trap", "Trap catches"), SelectChoice("sighting", "Sightings")]
        ),
        default="",
    )
    check_days = LinesField("Days on which to check, one a line", render_kw={"rows": 4})
    clear_after_days = WholeNumberField("Days without a find until it is gone", [Optional()])
    escalate_after_days = WholeNumberField("Days until a professional is due", [Optional()])
    instruction = create_paragraph_field("What to count")
    next_step = create_paragraph_field("Next step when counts do not fall")


class PestForm(BackOfficeForm):
    name = create_title_field("Name")
    scientific_name = StringField("Scientific name")
    taxa = LinesField("Species, genera or families, one a line", render_kw={"rows": 2})
    plate = FileField("Plate", description="A square PNG with a transparent background.")
    category = SelectField("Category", choices=list_literal_choices(Category))
    verdict = SelectField("Verdict", choices=list_literal_choices(Verdict))
    legal_status = SelectField("Legal status", choices=list_literal_choices(LegalStatus))
    legal_notice_ids = ChoicesField("Legal notices", choices=list_literal_choices(LegalNoticeId))
    hazards = ChoicesField("Hazards", choices=list_literal_choices(Hazard))
    min_size_mm = NumberField("Smallest size in mm")
    max_size_mm = NumberField("Largest size in mm")
    adult_id = SelectField("Adult, if this is a larva", choices=list_optional_pest_choices)
    tagline = create_title_field("Tagline")
    summary = create_title_field("Verdict in one line")
    appearance = create_paragraph_field("Appearance")
    life_cycle = create_paragraph_field("Life cycle")
    signs = create_paragraph_field("Signs")
    control = create_paragraph_field("Control")
    risk_to_people = create_paragraph_field("Risk to people")
    risk_to_pets = create_paragraph_field("Risk to pets")
    cause = create_paragraph_field("Cause")
    duration = create_paragraph_field("How long control takes")
    professional_help = create_paragraph_field("When to call a professional")
    immediate_steps = FieldList(FormField(StepForm), "Now")
    prevention_steps = FieldList(FormField(StepForm), "Prevent")
    look_alikes = FieldList(FormField(LookAlikeForm), "Look-alikes")
    follow_up = FormField(FollowUpForm, "Follow-up")
    aliases = FormField(TermsForm, "Other names")
    search_terms = FormField(TermsForm, "Search terms")
    typical_traits = ChoicesField("Advisor: typical traits", choices=list_trait_choices)
    possible_traits = ChoicesField("Advisor: possible traits", choices=list_trait_choices)
    examples = FormField(TermsForm, "Advisor: how people describe it")


class PhotoForm(BackOfficeForm):
    photo = FileField("Photo", [FileRequired()])
    author = StringField("Author")
    licence = StringField("Licence")
    source_url = StringField("Source address (optional)", description="It starts with https://.")
