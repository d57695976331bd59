"""Converts the HTML found in third-party files to plain text."""

from html.parser import HTMLParser

BLOCK_TAGS = {"br", "div", "h1", "h2", "h3", "h4", "h5", "h6", "li", "p", "tr"}
CELL_TAGS = {"td", "th"}
HIDDEN_TAGS = {"script", "style", "title"}


class TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.fragments: list[str] = []
        self._is_hidden = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self._is_hidden = tag in HIDDEN_TAGS
        if tag in BLOCK_TAGS:
            self.fragments.append("\n")
        elif tag in CELL_TAGS:
            self.fragments.append(" ")

    def handle_endtag(self, tag: str) -> None:
        self._is_hidden = False
        if tag in BLOCK_TAGS:
            self.fragments.append("\n")

    def handle_data(self, data: str) -> None:
        if not self._is_hidden:
            self.fragments.append(data)


def convert_html_to_text(html: str) -> str:
    """Return the visible text of `html`, with one line for each block and no blank lines."""
    extractor = TextExtractor()
    extractor.feed(html)
    extractor.close()
    lines = (" ".join(line.split()) for line in "".join(extractor.fragments).splitlines())
    return "\n".join(line for line in lines if line)
