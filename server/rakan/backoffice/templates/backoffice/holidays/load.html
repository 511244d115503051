{% extends "backoffice/confirmation.html" %}

{% block page %}
  <form method="get" class="rk-filters" novalidate>
    {% include "backoffice/form_fields.html" with form=source_form %}
    <button type="submit" class="rk-button">Show holidays</button>
  </form>
  {% if new_suggestions %}
    {{ block.super }}
  {% else %}
    <div class="rk-card rk-empty">
      <span class="material-symbols-outlined" aria-hidden="true">event_available</span>
      <h2>{{ suggestions|yesno:"This year is already loaded for this state,No holidays are known for this year" }}</h2>
      <a href="{{ return_url }}" class="rk-button">Open the holidays</a>
    </div>
  {% endif %}
{% endblock %}
