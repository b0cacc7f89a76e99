{% import 'macros/ui.html' as ui %}
{% if entries %}
  <p class="preview-summary" role="status">{{ entries | selectattr('facts') | list | length }} of {{ entries | length }} recognised</p>
  <ol class="label-entries">
    {% for entry in entries %}
      <li>
        <div>
          {{ entry.facts.display_name if entry.facts else entry.raw_text }}
          {% if entry.is_corrected %}<span class="detail">from “{{ entry.raw_text }}”</span>{% endif %}
          {% if entry.is_may_contain %}<span class="detail">may contain</span>{% endif %}
        </div>
        {% if entry.facts %}
          {% if entry.facts.journey_avoid %}{{ ui.badge('Journey avoids', 'accent') }}{% endif %}
          {{ ui.safety(entry.facts.safety_score) }}
        {% else %}
          {{ ui.badge('Unrecognised', 'information') }}
        {% endif %}
      </li>
    {% endfor %}
  </ol>
{% endif %}
