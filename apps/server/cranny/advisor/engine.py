"""The advisor's public interface. An `Advisor` is immutable and can be shared between threads."""

from collections.abc import Sequence

from cranny.advisor.description import has_specific_observation
from cranny.advisor.dialogue import Dialogue
from cranny.advisor.evidence import add_rejection
from cranny.advisor.hypotheses import Species
from cranny.advisor.message import Message
from cranny.advisor.policy import Policy
from cranny.advisor.scoring import DescriptionScorer
from cranny.advisor.signals import Signals
from cranny.advisor.state import ConversationState, Outcome
from cranny.advisor.triage import build_triage_reply, load_triage
from cranny.advisor.types import Context, Turn

_STING_SIGNAL = "sting"


class Advisor:
    def __init__(self, species: Sequence[Species]) -> None:
        self.scorer = DescriptionScorer(species)
        self.policy = Policy(self.scorer)
        self._dialogue = Dialogue(self.scorer, self.policy)
        # Compiles the signal patterns now, so that the first turn does not.
        load_triage()

    def respond_to_turn(self, state: ConversationState, turn: Turn, context: Context) -> Outcome:
        """Returns the next state and at least one reply."""
        # The symptoms of a sting may be reported a message after the sting.
        signals = Signals(turn.text, {_STING_SIGNAL: True} if state.has_reported_sting else None)
        state = state.update(has_reported_sting=_STING_SIGNAL in signals)
        triage_reply = build_triage_reply(signals, context)
        if triage_reply and triage_reply.is_emergency:
            return state, [triage_reply]
        description = self.scorer.describe_text(turn.text, context.locale)
        if (
            triage_reply
            and state.result
            and not turn.photo_evidence
            and not has_specific_observation(description)
        ):
            # "I was just stung" asks for first aid and says nothing new about the species.
            return state, [triage_reply]
        message = Message(turn, context, signals, description)
        state, replies = self._dialogue.handle_message(state, message)
        return state, [triage_reply, *replies] if triage_reply else replies

    def reject_pest(self, state: ConversationState, pest_id: str, context: Context) -> Outcome:
        """Handles "That's not it": asks again or gives the next result."""
        return self.policy.decide_replies(add_rejection(state, pest_id), context)

    def choose_pest(self, state: ConversationState, pest_id: str, context: Context) -> Outcome:
        """Makes `pest_id` the result in place of the current one. The choice counts as evidence.

        Raises ValueError when `pest_id` is not in the catalogue.
        """
        catalogue = self.scorer.catalogue
        if catalogue.get_pest(pest_id) is None:
            raise ValueError(f"pest_id {pest_id!r} is not in the catalogue")
        index = catalogue.indices[pest_id]
        if state.result:
            state = add_rejection(state, state.result.pest_id)
        state = state.update(
            chosen_pest_id=pest_id,
            pending_question=None,
            rejected_pest_ids=[
                catalogue.hypotheses[rejected].id
                for rejected in catalogue.find_indices(state.rejected_pest_ids)
                if not catalogue.is_same_species[index, rejected]
            ],
        )
        belief = self.policy.calculate_belief(state, context)
        return self.policy.give_result(index, belief, state, context)
