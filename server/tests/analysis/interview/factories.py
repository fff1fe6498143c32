from gradlane.analysis.interview.built_in_coach import BuiltInCoach
from gradlane.analysis.interview.classification import create_custom_question
from gradlane.analysis.interview.types import Turn

PROCESS_QUESTION = "Tell me about a time you improved a process."
BACKGROUND = "At the bakery where I worked, we threw away two trays of rolls every evening."
ACTIONS = (
    "I counted the leftovers for a fortnight and noticed that Mondays were worst. "
    "I rewrote the baking sheet and moved the second batch to lunchtime, because commuters bought most then."
)
RESULT = "Waste fell by half and the owner kept the sheet."
LESSON = "Since then I count the stock before I guess."
STRONG_ANSWER = f"{BACKGROUND} {ACTIONS} {RESULT} {LESSON}"
UNFINISHED_ANSWER = f"{BACKGROUND} {ACTIONS}"
TEAM_ONLY_ANSWER = (
    f"{BACKGROUND} We counted the leftovers for a fortnight and we rewrote the baking sheet. {RESULT}"
)


def create_turn(answer, question=PROCESS_QUESTION):
    return Turn(create_custom_question(question), answer)


def create_feedback(*turns):
    return BuiltInCoach().create_feedback("Data analyst", turns)


def rate_answer(answer, question=PROCESS_QUESTION):
    return create_feedback(create_turn(answer, question)).answers[0]


def strip_punctuation(text):
    return text.lower().replace(",", "").replace(".", "")
