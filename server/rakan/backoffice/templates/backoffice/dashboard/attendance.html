{% load humanize %}
<section class="rk-card rk-stack">
  <h2 class="rk-heading">Today, {% now "l j F" %}</h2>
  <ul class="rk-today">
    {% for series, employee_count in overview.today %}
      <li class="rk-notice rk-{{ series.tone }}"><span class="rk-figure">{{ employee_count|intcomma }}</span> {{ series.label }}</li>
    {% endfor %}
  </ul>

  <div class="rk-row rk-spread">
    <div class="rk-row">
      <h2 class="rk-heading">Last {{ overview.chart_days|length }} days</h2>
      {% if not overview.is_full_chart %}<a href="{% url 'admin:index' %}?chart=full" class="rk-link">Show 30 days</a>{% endif %}
    </div>
    <ul class="rk-legend">
      {% for series, employee_count in overview.chart_days.0.counts %}
        <li><span class="rk-swatch rk-series-{{ series.tone }}"></span>{{ series.label }}</li>
      {% endfor %}
    </ul>
  </div>
  {% with max_total=overview.max_day_total %}
    {% if max_total %}
      <div class="rk-chart">
        <div class="rk-chart-axis" aria-hidden="true"><span>{{ max_total|intcomma }}</span><span>0</span></div>
        {% for day in overview.chart_days %}
          <div class="rk-chart-day" role="img" title="{{ day.date|date:'D j M' }}{% for series, employee_count in day.counts %} · {{ series.label }} {{ employee_count }}{% endfor %}">
            {% for series, employee_count in day.counts %}
              {% if employee_count %}<span class="rk-series-{{ series.tone }}" style="height: calc(100% * {{ employee_count }} / {{ max_total }})"></span>{% endif %}
            {% endfor %}
            {% if day.date.weekday == 0 or not overview.is_full_chart %}<time>{{ day.date|date:"j M" }}</time>{% endif %}
          </div>
        {% endfor %}
      </div>
    {% else %}
      <p class="rk-notice">The chart fills in once staff have shifts and clock in.</p>
    {% endif %}
  {% endwith %}
</section>
