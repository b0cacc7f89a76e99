from tresswise.starter_content.article_loader import load_articles
from tresswise.starter_content.feature_guide_loader import load_feature_guides
from tresswise.starter_content.ingredient_loader import load_ingredients
from tresswise.starter_content.routine_loader import load_routine_advice


def load_starter_content() -> None:
    load_ingredients()
    load_articles()
    load_feature_guides()
    load_routine_advice()
