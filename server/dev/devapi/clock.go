package devapi

import (
	"encoding/json"
	"net/http"
	"time"
)

type clockBody struct {
	Now time.Time `json:"now"`
}

func (routes *Routes) getClock(*http.Request) (any, error) {
	return clockBody{Now: routes.Clock.Now()}, nil
}

func (routes *Routes) setClock(r *http.Request) (any, error) {
	var body clockBody
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return nil, err
	}
	routes.Clock.Set(body.Now)
	return body, nil
}
