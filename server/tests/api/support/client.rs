use std::net::SocketAddr;

use reqwest::header::HeaderMap;
use reqwest::multipart::{Form, Part};
use reqwest::{Client, Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

pub const EMAIL: &str = "driver@example.com";
pub const PASSWORD: &str = "original-password";
pub const JPEG: &[u8] = b"\xFF\xD8\xFF\xE0 image content";

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// Null unless `bytes` is JSON.
    pub body: Value,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let bytes = response.bytes().await.unwrap().to_vec();
        let body = serde_json::from_slice(&bytes).unwrap_or_default();
        Self {
            status,
            headers,
            bytes,
            body,
        }
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        assert_eq!(
            (self.status, &self.body["code"]),
            (status, &json!(code)),
            "{}",
            self.body
        );
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field: &str) {
        self.assert_error(422, "validation_failed");
        assert_eq!(self.body["field"], field);
    }
}

#[derive(Clone)]
pub struct TestClient {
    pub address: SocketAddr,
    pub token: Option<String>,
    http: Client,
}

impl TestClient {
    pub fn new(address: SocketAddr, token: Option<&str>) -> Self {
        let http = Client::builder().no_proxy().build().unwrap();
        Self {
            address,
            token: token.map(str::to_owned),
            http,
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("http://{}{path}", self.address));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(method, path).json(&body)).await
    }

    /// Sends `body` as typed, for JSON that `Value` cannot represent.
    pub async fn send_raw_json(&self, method: Method, path: &str, body: String) -> TestResponse {
        let request = self
            .build_request(method, path)
            .header("content-type", "application/json");
        TestResponse::receive(request.body(body)).await
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn sign_up(&self, email: &str, password: &str) -> TestResponse {
        self.post(
            "/auth/signup",
            json!({ "email": email, "password": password }),
        )
        .await
    }

    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        self.post(
            "/auth/login",
            json!({ "email": email, "password": password }),
        )
        .await
    }

    pub async fn log_out(&self) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, "/auth/logout")).await
    }

    pub async fn confirm_reset(&self, code: &str, password: &str) -> TestResponse {
        self.post(
            "/auth/reset/confirm",
            json!({ "email": EMAIL, "code": code, "password": password }),
        )
        .await
    }

    pub async fn delete_account(&self, password: &str) -> TestResponse {
        self.send_json(Method::DELETE, "/account", json!({ "password": password }))
            .await
    }

    pub async fn put_record(&self, record_type: &str, id: &str, data: &Value) -> TestResponse {
        let body = json!({ "updatedAt": 1, "mutationId": Uuid::new_v4(), "data": data });
        self.send_json(Method::PUT, &format!("/records/{record_type}/{id}"), body)
            .await
    }

    /// Pulls the page that follows `page`.
    pub async fn pull_after(&self, page: &TestResponse) -> TestResponse {
        self.get(&format!(
            "/sync?since={}",
            page.body["cursor"].as_str().unwrap()
        ))
        .await
    }

    pub async fn pull_records(&self) -> Vec<Value> {
        serde_json::from_value(self.get("/sync").await.body["records"].take()).unwrap()
    }

    pub async fn pull_only_record(&self) -> Value {
        let [record] = self
            .pull_records()
            .await
            .try_into()
            .expect("user has exactly one record");
        record
    }

    pub async fn upload_media(&self, id: &str, content: &[u8]) -> TestResponse {
        let file = Part::bytes(content.to_vec())
            .file_name("photo.jpg")
            .mime_str("image/jpeg")
            .unwrap();
        let form = Form::new().text("id", id.to_owned()).part("file", file);
        TestResponse::receive(self.build_request(Method::POST, "/media").multipart(form)).await
    }
}
