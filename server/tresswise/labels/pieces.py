"""The unit in which a fragment without separators is cut and merged."""

from dataclasses import dataclass

from tresswise.labels.vocabulary import NameMatch


@dataclass(slots=True)
class Piece:
    """A span of the fragment with its words, remarks in parentheses excluded."""

    start: int
    end: int
    words: list[str]
    gap: str  # The text between the previous piece and this one.
    match: NameMatch | None = None

    def extend(self, following: "Piece", match: NameMatch | None) -> None:
        self.end, self.words, self.match = following.end, self.words + following.words, match
