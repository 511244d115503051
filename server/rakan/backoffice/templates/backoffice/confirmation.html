{% extends "backoffice/page.html" %}

{% block page %}
  <form method="post" class="rk-card rk-stack {% block width %}rk-narrow{% endblock %}" data-busy{% if form.is_multipart %} enctype="multipart/form-data"{% endif %} novalidate>
    {% csrf_token %}
    {% for name, value in hidden_fields %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
    {% if description %}<p>{{ description }}</p>{% endif %}
    {% if facts %}
      <dl class="rk-facts">
        {% for label, value in facts %}<dt>{{ label }}</dt><dd>{{ value }}</dd>{% endfor %}
      </dl>
    {% endif %}
    {% block details %}{% endblock %}
    {% if form.fields or form.errors %}<div>{% include "backoffice/form_fields.html" %}</div>{% endif %}
    <div class="rk-row">
      <button type="submit" class="rk-button {{ is_destructive|yesno:'rk-button-danger,rk-button-primary' }}">{{ submit_label }}</button>
      <a href="{{ return_url }}" class="rk-button">Go back</a>
    </div>
  </form>
{% endblock %}
