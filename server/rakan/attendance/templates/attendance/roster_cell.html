<div class="roster-cell">
  {% for link in cell.shift_links %}
    <a href="{{ link.url }}" class="roster-shift {{ link.css_class }}">
      {{ link.shift.start|time:"H:i" }}–{{ link.shift.end|time:"H:i" }}
      {% for note in link.notes %}<small>{{ note }}</small>{% endfor %}
    </a>
  {% endfor %}
  {% with leave=cell.day.leave holiday_names=cell.day.holiday_names %}
    {% if leave %}
      <span class="roster-note rk-info">{{ leave.type_names.en }}{% if leave.portion != "full" %}, {{ leave.portion }}{% endif %}</span>
    {% endif %}
    {% if holiday_names %}<span class="roster-note rk-pink">{{ holiday_names.en }}</span>{% endif %}
  {% endwith %}
  <a href="{{ cell.add_url }}" class="roster-add" aria-label="Add a shift for {{ row.employee.name }} on {{ cell.day.date|date:'l j F' }}">+</a>
</div>
