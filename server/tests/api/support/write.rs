use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestClient, TestResponse};

pub const VEHICLE_ID: &str = "11111111-1111-4111-8111-111111111111";

/// One mutation of the vehicle `VEHICLE_ID`. Sending it twice is a retry.
pub struct VehicleWrite {
    pub mutation_id: Uuid,
    pub base_mutation_id: Option<Uuid>,
    pub updated_at: i64,
    pub data: Value,
}

impl VehicleWrite {
    pub fn new(name: &str, updated_at: i64) -> Self {
        let data = json!({ "plate": "品川 480 り 12-34", "name": name, "isDefault": true });
        Self {
            mutation_id: Uuid::new_v4(),
            base_mutation_id: None,
            updated_at,
            data,
        }
    }

    pub fn with_base(self, base: &Self) -> Self {
        Self {
            base_mutation_id: Some(base.mutation_id),
            ..self
        }
    }

    pub async fn put(&self, client: &TestClient) -> TestResponse {
        let body = json!({
            "updatedAt": self.updated_at,
            "mutationId": self.mutation_id,
            "baseMutationId": self.base_mutation_id,
            "data": self.data,
        });
        client
            .send_json(Method::PUT, &format!("/records/vehicle/{VEHICLE_ID}"), body)
            .await
    }

    pub async fn delete(&self, client: &TestClient) -> TestResponse {
        let request = client
            .build_request(Method::DELETE, &format!("/records/vehicle/{VEHICLE_ID}"))
            .query(&[("updatedAt", self.updated_at)])
            .query(&[
                ("mutationId", Some(self.mutation_id)),
                ("baseMutationId", self.base_mutation_id),
            ]);
        TestResponse::receive(request).await
    }
}
