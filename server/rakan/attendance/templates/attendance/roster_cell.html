<div class="roster-cell">
  {% for shift in day.shifts %}
    <a href="{% url 'admin:attendance_shift_change' shift.id %}?roster={{ request.GET.urlencode|urlencode:'' }}" class="roster-shift{% if day.status == 'absent' %} rk-danger{% elif not shift.expected_start_at %} roster-not-due{% elif shift.end > shift.start %} rk-accent{% else %} roster-night{% endif %}">
      {{ shift.start|time:"H:i" }}–{{ shift.end|time:"H:i" }}
      {% if shift.site.id != employee.site_id %}<small>{{ shift.site.name }}</small>{% endif %}
      {% if shift.is_excused %}<small>Excused</small>{% elif day.status == "absent" %}<small>Absent</small>{% endif %}
    </a>
  {% endfor %}
  {% if day.leave %}<span class="roster-note rk-info">{{ day.leave.type_names.en }}{% if day.leave.portion != "full" %}, {{ day.leave.portion }}{% endif %}</span>{% endif %}
  {% if day.holiday_names %}<span class="roster-note rk-success">{{ day.holiday_names.en }}</span>{% endif %}
  <a href="{% url 'admin:attendance_shift_add' %}?employee={{ employee.id }}&amp;date={{ day.date|date:'d/m/Y' }}&amp;site={{ employee.site_id|default:'' }}&amp;roster={{ request.GET.urlencode|urlencode:'' }}" class="roster-add" aria-label="Add a shift for {{ employee.name }} on {{ day.date|date:'l j F' }}">+</a>
</div>
