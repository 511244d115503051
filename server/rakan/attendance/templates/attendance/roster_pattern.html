{% extends "attendance/roster_form.html" %}

{% block fields %}
  {% include "unfold/helpers/messages/error.html" with errors=form.non_field_errors error=None message=None %}
  <div class="rk-grid">
    {% include "unfold/helpers/field.html" with field=form.start %}
    {% include "unfold/helpers/field.html" with field=form.end %}
  </div>
  <fieldset>
    <legend class="rk-heading">Times</legend>
    <p class="rk-muted">A night shift is 22:00-06:00. A split shift is 08:00-12:00, 17:00-21:00.</p>
    <div class="roster-weekdays">
      {% for field in form.list_weekday_fields %}{% include "unfold/helpers/field.html" %}{% endfor %}
    </div>
  </fieldset>
  {% include "unfold/helpers/field.html" with field=form.site %}
  {% include "unfold/helpers/field.html" with field=form.skips_holidays %}
{% endblock %}
